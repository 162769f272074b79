import dayjs from 'dayjs';
import 'dayjs/locale/ar';
import {isCancelReasonCode} from '@domain/cancellation';
import {FEE_WAIVER_REASON} from '@domain/feeWaiver';
import {formatAmountInput} from '@domain/input/amount';
import {formatPhone} from '@domain/input/phone';
import {SECOND_MS} from '@domain/limits';
import {getServerNowMs} from '../lib/serverClock';
import {i18n} from './i18n';

// These functions read the current language. A component that calls them
// also calls useTranslation or useLanguage, so that it renders again on a change.

const METERS_PER_KILOMETER = 1_000;

/** Keeps a signed number or a grouped phone number in order inside Arabic text. */
export function isolateLeftToRight(text: string): string {
  return i18n.language === 'ar' ? `\u2066${text}\u2069` : text;
}

/** `125050` → `1,250.50`. `showsPlusSign` marks a positive amount as a credit. */
export function formatPounds(
  amountPiastres: number,
  showsPlusSign = false,
): string {
  const pounds = formatAmountInput(Math.abs(amountPiastres)).replace(
    /\B(?=(\d{3})+(?!\d))/g,
    ',',
  );
  if (amountPiastres < 0) {
    return isolateLeftToRight(`−${pounds}`);
  }
  return showsPlusSign ? isolateLeftToRight(`+${pounds}`) : pounds;
}

export function formatEgp(
  amountPiastres: number,
  showsPlusSign = false,
): string {
  return `${formatPounds(amountPiastres, showsPlusSign)} ${i18n.t('common.currency')}`;
}

export function formatDistance(distanceMeters: number): string {
  const roundedMeters = Math.round(distanceMeters / 10) * 10;
  return roundedMeters < METERS_PER_KILOMETER
    ? i18n.t('common.meters', {distance: roundedMeters})
    : i18n.t('common.kilometers', {
        distance: Number((distanceMeters / METERS_PER_KILOMETER).toFixed(1)),
      });
}

/** `462000` → `7:42` */
export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(remainingMs / SECOND_MS));
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

export function formatTime(timeMs: number): string {
  const time = dayjs(timeMs);
  // The Arabic locale of dayjs labels the hour after noon as morning.
  return `${time.format('h:mm')} ${i18n.t(time.hour() < 12 ? 'common.am' : 'common.pm')}`;
}

export function formatDay(timeMs: number): string {
  const day = dayjs(timeMs).locale(i18n.language);
  const today = dayjs(getServerNowMs());
  if (day.isSame(today, 'day')) {
    return i18n.t('common.today');
  }
  if (day.isSame(today.subtract(1, 'day'), 'day')) {
    return i18n.t('common.yesterday');
  }
  return day.format(day.isSame(today, 'year') ? 'D MMMM' : 'D MMMM YYYY');
}

export function formatDateTime(timeMs: number): string {
  return i18n.t('common.dateTime', {
    day: formatDay(timeMs),
    time: formatTime(timeMs),
  });
}

export function formatDisplayPhone(e164Phone: string): string {
  return isolateLeftToRight(formatPhone(e164Phone));
}

/** A deleted account's name is empty. */
export function formatName(name: string | null | undefined): string {
  return name || i18n.t('common.deletedAccount');
}

/** The first name, keeping compound names such as "Abdel Rahman" and "عبد الله" whole. */
export function formatFirstName(name: string | null | undefined): string {
  return (
    name?.match(/^((عبد|أبو|ابو|أم|abd(el|ul)?|abo?u)\s+(el\s+)?)?\S+/i)?.[0] ??
    formatName(name)
  );
}

/** Joins the present parts with a middle dot. */
export function joinDetails(
  ...parts: (string | null | undefined | false)[]
): string {
  // In Arabic, a right-to-left mark stops a Latin part from absorbing the number that follows it.
  return parts
    .filter(Boolean)
    .join(i18n.language === 'ar' ? '\u200F · ' : ' · ');
}

/** A stored reason is a preset's code or an agent's own words. */
export function formatReason(reason: string): string {
  if (reason === FEE_WAIVER_REASON) {
    return i18n.t('ledger.feeWaived');
  }
  return isCancelReasonCode(reason)
    ? i18n.t(`order.cancelReason.${reason}`)
    : reason;
}
