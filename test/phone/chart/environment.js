const initCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
// Not read from the preset: Jest transforms what this file requires, and the transformer needs the preset.
const NativeEnvironment = require('jest-expo/src/preset/nativeEnvironment');

/** jest-expo's environment, plus the WebAssembly build of Skia that Skia's jest setup expects. */
module.exports = class SkiaEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await initCanvasKit();
    // React Native defines `self`. Without it echarts detects Node, and disables animation.
    this.global.self = this.global;
  }
};
