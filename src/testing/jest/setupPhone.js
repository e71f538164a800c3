require('./setupLogic');
require('./mocks/platform');
require('./mocks/reminders');
require('./mocks/reports');
