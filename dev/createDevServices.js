import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

import { DEFAULT_STORAGE_NAMES } from '../src/services/storageNames';
import { createBrowserServices } from './browser/createBrowserServices';
import { seedDemoFamily } from './demo/seedDemoFamily';
import { createExpoGoPdfExporter } from './expoGoPdfExporter';
import { createMemoryReminderScheduler } from './memoryReminderScheduler';

const DEMO_STORAGE_NAMES = {
  databaseName: 'varde-demo.db',
  settingsKey: 'varde-demo.settings',
  photoDirectoryName: 'demo-photos',
};

async function createServices(storageNames) {
  if (Platform.OS === 'web') {
    return createBrowserServices(storageNames);
  }
  // Loaded only on a phone, because importing expo-notifications in a browser prints a warning.
  const { createDeviceServices } = require('../src/services/createDeviceServices');
  if (Platform.OS === 'android' && isRunningInExpoGo()) {
    return { ...createDeviceServices(storageNames), pdfExporter: createExpoGoPdfExporter() };
  }
  return createDeviceServices(storageNames);
}

/** The demo has its own storage and schedules no notifications, so it never touches real data. */
export async function createDevServices({ isDemo }) {
  if (!isDemo) {
    return createServices(DEFAULT_STORAGE_NAMES);
  }
  const services = {
    ...(await createServices(DEMO_STORAGE_NAMES)),
    reminderScheduler: createMemoryReminderScheduler({ isInitiallyGranted: true }),
  };
  await seedDemoFamily(services);
  // Browser tests simulate denied permissions and failures through this global.
  globalThis.demoServices = services;
  return services;
}
