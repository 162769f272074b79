export const SELECTABLE_ROLES = ['customer', 'driver'] as const;
export const LANGUAGES = ['ar', 'en'] as const;

export type SelectableRole = (typeof SELECTABLE_ROLES)[number];
export type Role = SelectableRole | 'agent';
export type Language = (typeof LANGUAGES)[number];

/** `users/{id}` */
export interface User {
  id: string;
  role: Role;
  /** E.164. Empty after deletion, like `name`. */
  phone: string;
  name: string;
  photoUrl: string | null;
  language: Language;
  createdAt: number;
  deletedAt: number | null;
}
