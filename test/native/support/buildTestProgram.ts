import path from 'node:path';
import { buildCMakeProject } from './buildCMakeProject';

const CLANG = { CMAKE_CXX_COMPILER: 'clang++-19' };
const VARIANTS = {
  address: { ...CLANG, SANITIZERS: 'address,undefined' },
  thread: { ...CLANG, SANITIZERS: 'thread' },
  arm64: {
    CMAKE_SYSTEM_NAME: 'Linux',
    CMAKE_CXX_COMPILER: 'aarch64-linux-gnu-g++',
    CMAKE_EXE_LINKER_FLAGS: '-static',
  },
};

/** Builds a target of test/native/CMakeLists.txt and returns the path of the program. */
export function buildTestProgram(target, variant) {
  return path.join(
    buildCMakeProject('test/native', `test-${variant}`, VARIANTS[variant], target),
    target,
  );
}
