import {DAY_MS} from '@domain/limits';
import type {NotificationPayload, UserNotification} from '@domain/notification';
import type {PushService, Unsubscribe} from '@/shared/services/deviceServices';

type MessageListener = (notification: UserNotification) => void;

/** Forwards the notifications of `source`, and those passed to `emitPush`. */
export class FakePushService implements PushService {
  private readonly listeners = new Set<MessageListener>();

  constructor(private readonly source: PushService) {}

  register(userId: string): Unsubscribe {
    return this.source.register(userId);
  }

  onMessage(listener: MessageListener): Unsubscribe {
    const unsubscribeFromSource = this.source.onMessage(listener);
    this.listeners.add(listener);
    return () => {
      unsubscribeFromSource();
      this.listeners.delete(listener);
    };
  }

  emitPush(payload: NotificationPayload): void {
    const notification = {
      ...payload,
      id: crypto.randomUUID(),
      createdAt: Date.now(),
      expiresAt: Date.now() + DAY_MS,
    };
    this.listeners.forEach(listener => listener(notification));
  }
}
