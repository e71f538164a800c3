require('./setupLogic');
require('./mocks/platform');
require('./mocks/reminders');
require('./mocks/reports');
require('./mocks/decoding');
