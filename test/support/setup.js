const { format } = require('node:util');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// Draggable-flatlist passes dependency arrays, which Reanimated needs only in a browser,
// and calls the deprecated InteractionManager whenever its rows change.
const IGNORED_MESSAGE = /\[Reanimated\].*dependencies|^InteractionManager has been deprecated/i;

const unexpectedMessages = [];

// A test that expects output replaces the method with `jest.spyOn(...).mockImplementation(...)`.
for (const method of ['warn', 'error']) {
  console[method] = (...values) => {
    const message = format(...values);
    if (!IGNORED_MESSAGE.test(message)) {
      unexpectedMessages.push(`console.${method}: ${message}`);
    }
  };
}

afterEach(() => {
  for (const method of ['warn', 'error']) {
    console[method].mockRestore?.();
  }
  const messages = unexpectedMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
  }
});
