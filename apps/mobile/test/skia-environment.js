const { createRequire } = require('node:module')

const neighbourOf = (owner, name) => createRequire(require.resolve(`${owner}/package.json`))(name)

const PhoneEnvironment = require(require('jest-expo/ios/jest-preset').testEnvironment)
const loadCanvasKit = neighbourOf('@shopify/react-native-skia', 'canvaskit-wasm/bin/full/canvaskit')

/** Skia's own mock draws with CanvasKit, which only the tests that need it should wait for. */
module.exports = class SkiaEnvironment extends PhoneEnvironment {
  async setup() {
    await super.setup()
    this.global.CanvasKit = await loadCanvasKit()
  }
}
