type Component = [name: string, licence: string, holder: string];

/** What ships but is not an npm package with a licence file of its own. */
export const BEYOND_NPM: readonly Component[] = [
  [
    'PP-OCRv4 recognition weights (PaddleOCR)',
    'Apache-2.0',
    'PaddlePaddle Authors. Tallyslip changes the networks: it fuses operators, and lets the input take any height.',
  ],
  ['ONNX Runtime', 'MIT', 'Microsoft Corporation'],
  ['Feather icons', 'MIT', 'Cole Bemis'],

  // Inside ONNX Runtime.
  ['ONNX', 'Apache-2.0', 'ONNX Project Contributors'],
  ['Abseil, FlatBuffers', 'Apache-2.0', 'Google LLC'],
  ['Protocol Buffers, RE2, XNNPACK', 'BSD-3-Clause', 'Google LLC and contributors'],
  ['cpuinfo, pthreadpool', 'BSD-2-Clause', 'Google, Facebook, Georgia Tech and Marat Dukhan'],
  ['KleidiAI', 'Apache-2.0', 'Arm Limited'],
  ['Dawn', 'BSD-3-Clause', 'the Dawn and Tint authors'],
  ['JSON for Modern C++', 'MIT', 'Niels Lohmann'],
  ['Eigen', 'MPL-2.0', 'the Eigen authors. Its source is at gitlab.com/libeigen/eigen'],

  // Inside React Native.
  ['Hermes, Yoga, Fresco', 'MIT', 'Meta Platforms, Inc. and affiliates'],
  ['Folly, fbjni, SoLoader', 'Apache-2.0', 'Meta Platforms, Inc. and affiliates'],
  ['glog, double-conversion', 'BSD-3-Clause', 'Google Inc. and the V8 project authors'],
  ['fmt, fast_float', 'MIT', 'Victor Zverovich and the fast_float authors'],
  ['Boost', 'BSL-1.0', 'the Boost authors'],

  // Under Expo's modules.
  ['React Navigation', 'MIT', 'React Navigation Contributors'],
  ['AndroidX, Material Components', 'Apache-2.0', 'The Android Open Source Project'],
  ['Kotlin', 'Apache-2.0', 'JetBrains s.r.o. and contributors'],
  ['OkHttp, Okio, zstd-kmp', 'Apache-2.0', 'Square, Inc.'],
  ['Brotli', 'MIT', 'the Brotli Authors'],
  ['Commons IO', 'Apache-2.0', 'The Apache Software Foundation'],
  ['Android Image Cropper', 'Apache-2.0', 'Arthur Teplitzki and contributors'],
  ['Glide', 'BSD-2-Clause', 'Google, Inc.'],
  ['SDWebImage', 'MIT', 'Olivier Poitrey and contributors'],
  ['libwebp', 'BSD-3-Clause', 'Google Inc.'],
];
