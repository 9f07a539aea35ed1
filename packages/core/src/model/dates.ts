import dayjs from 'dayjs';
import type { Locale } from './types';

/** The calendar day on which a moment falls, here. */
export const dayOf = (moment: Date | string): string => dayjs(moment).format('YYYY-MM-DD');

/** Noon, so that no clock change moves it into another day. */
export const noonOf = (day: string): Date => dayjs(`${day}T12:00`).toDate();

export const isDay = (text: string): boolean =>
  /^\d{4}-\d\d-\d\d$/.test(text) && dayOf(noonOf(text)) === text;

export const formatDay = (day: string, locale: Locale): string =>
  dayjs(noonOf(day)).format(locale.regionCode === 'US' ? 'MMM D, YYYY' : 'D MMM YYYY');
