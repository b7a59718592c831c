export default () => globalThis.sharedChromium.close();
