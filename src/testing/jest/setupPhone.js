require('./setupLogic');
