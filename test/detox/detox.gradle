repositories {
  maven { url = uri("$rootDir/../test/detox/node_modules/detox/Detox-android") }
}

android {
  testBuildType = 'release'
  defaultConfig.testInstrumentationRunner = 'androidx.test.runner.AndroidJUnitRunner'
}

dependencies {
  androidTestImplementation 'com.wix:detox:+'
}
