// Screens run over the real phone driver; `require('expo-notifications').system` is the phone.
jest.mock('expo-notifications', () => {
  const { createExpoDouble } = require('../../reminders/expoDouble');
  const { api, system } = createExpoDouble(require('react-native').Platform.OS, Date);
  return { ...api, system };
});
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => ({})) }));
