const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

// The web build serves CanvasKit, which draws the heat, as one of its own files.
config.resolver.assetExts.push('wasm')

module.exports = config
