/* eslint-disable @typescript-eslint/no-require-imports -- An import would run every screen's code at once. */

/** One script in a browser, because Expo moves whatever two scripts share into the launch. */
export const LATER_SCREENS = {
  addItem: () => require('../editor/AddItemScreen').AddItemScreen,
  backup: () => require('../backup/BackupScreen').BackupScreen,
  barcode: () => require('../capture/BarcodeScreen').BarcodeScreen,
  discover: () => require('../discover/DiscoverScreen').DiscoverScreen,
  editReminder: () => require('../reminders/form/ReminderEditor').EditReminderScreen,
  editSavedItem: () => require('../editor/EditSavedItemScreen').EditSavedItemScreen,
  export: () => require('../reports/ExportScreen').ExportScreen,
  import: () => require('../importing/ImportScreen').ImportScreen,
  itemDetail: () => require('../detail/ItemDetailScreen').ItemDetailScreen,
  labels: () => require('../places/LabelsScreen').LabelsScreen,
  newReminder: () => require('../reminders/form/ReminderEditor').NewReminderScreen,
  organize: () => require('../organize/OrganizeScreen').OrganizeScreen,
  photo: () => require('../capture/PhotoScreen').PhotoScreen,
  place: () => require('../places/PlaceScreen').PlaceScreen,
  premium: () => require('../premium/PremiumScreen').PremiumScreen,
  recovery: () => require('../recovery/RecoveryScreen').RecoveryScreen,
  reminder: () => require('../reminders/ReminderScreen').ReminderScreen,
  reminders: () => require('../reminders/RemindersScreen').RemindersScreen,
  safekeeping: () => require('./Safekeeping').Safekeeping,
  settings: () => require('../settings/SettingsScreen').SettingsScreen,
  share: () => require('../share/ShareScreen').ShareScreen,
};

export type LaterScreen = keyof typeof LATER_SCREENS;
