// When first loaded, this library looks for Node's Buffer, which no phone has, and if it is there
// trusts the runtime's TextDecoder.
const { Buffer } = globalThis;
globalThis.Buffer = undefined;
require('@exodus/bytes/base64.js');
globalThis.Buffer = Buffer;
