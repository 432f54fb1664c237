import { boolean, number, string } from 'yup';

export const THEMES = ['system', 'light', 'dark'];
export const LOCALES = ['system', 'nb', 'en'];
export const MAX_LEAD_DAYS = 14;
export const MAX_REMINDER_HOUR = 23;

const leadDaysSchema = number().integer().min(0).max(MAX_LEAD_DAYS);

const SETTING_SCHEMAS = {
  activeChildId: string().nullable().default(null),
  theme: string().oneOf(THEMES).default('system'),
  locale: string().oneOf(LOCALES).default('system'),
  milestoneReminders: boolean().default(false),
  milestoneLeadDays: leadDaysSchema.default(3),
  checkupReminders: boolean().default(false),
  checkupLeadDays: leadDaysSchema.default(2),
  reminderHour: number().integer().min(0).max(MAX_REMINDER_HOUR).default(9),
  isReminderOfferDismissed: boolean().default(false),
};

/** Returns complete settings: each missing or invalid value of `storedSettings` gets its default. */
export function normalizeSettings(storedSettings) {
  const entries = Object.entries(SETTING_SCHEMAS).map(([key, schema]) => {
    const value = storedSettings?.[key];
    const isValid = schema.defined().isValidSync(value, { strict: true });
    return [key, isValid ? value : schema.getDefault()];
  });
  return Object.fromEntries(entries);
}

export const DEFAULT_SETTINGS = normalizeSettings({});
