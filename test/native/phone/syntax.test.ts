// Parses the sources that only a vendor's SDK can compile. No check here detects a misspelled SDK
// name or a wrong argument to an SDK call.
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { Language, Parser } from 'web-tree-sitter';
import { PROJECT_ROOT, runCommand } from '../support/runCommand';
import { createOutputDirectory } from './support/createOutputDirectory';
import { findJavaHome } from './support/findJavaHome';
import { listProjectFiles, readProjectFile } from './support/projectFiles';

describe.each([
  {
    grammar: '@repomix/tree-sitter-wasms/out/tree-sitter-swift.wasm',
    filePaths: listProjectFiles('ios/*.swift'),
  },
  {
    grammar: 'tree-sitter-objc/tree-sitter-objc.wasm',
    filePaths: listProjectFiles('ios/*.m'),
  },
  {
    grammar: '@repomix/tree-sitter-wasms/out/tree-sitter-cpp.wasm',
    filePaths: listProjectFiles('android/*/OboeDuplexStream.cpp', 'android/*/OnLoad.cpp'),
  },
])('$grammar', ({ grammar, filePaths }) => {
  let parser;

  beforeAll(async () => {
    await Parser.init();
    parser = new Parser();
    parser.setLanguage(await Language.load(readFileSync(require.resolve(grammar))));
  });

  function hasSyntaxError(source) {
    // tree-sitter does not expand macros.
    return parser.parse(source.replace(/JNIEXPORT|JNICALL/g, '')).rootNode.hasError;
  }

  test.each(filePaths)('%s parses', filePath => {
    expect(hasSyntaxError(readProjectFile(filePath))).toBe(false);
  });

  test('a missing brace is detected', () => {
    expect(hasSyntaxError(readProjectFile(filePaths[0]).replace('{', ''))).toBe(true);
  });
});

describe('Objective-C++', () => {
  const CLANG_FLAGS = ['-std=c++20', '-fsyntax-only', '-Iengine', '-Iios/Ports'];
  const OBJECTIVE_CPP_FLAGS = [
    '-xobjective-c++',
    '-fblocks',
    '-fobjc-arc',
    '-fobjc-runtime=ios-15',
  ];
  const DIAGNOSTIC_FLAGS = ['-ferror-limit=0', '-fno-caret-diagnostics', '-fno-spell-checking'];
  const SDK_IMPORT = /^#(import .*|include "bridge\/NativeTwolobeModule.h")$/gm;
  const UNDECLARED_NAME =
    /(?:unknown type name|undeclared identifier|declaration for|protocol named) '(\w+)'/;
  // Clang gives a method parameter of an undeclared type the type `id`.
  const UNDECLARED_PARAMETER_MEMBER = /not found on object of type '__strong id'/;
  const IMPORTED_NAMES = [
    /^(AU|AV|CG|NS|RCT|UI)[A-Z]/,
    /^k?Audio(Buffer|Component|Format|OutputUnit|Stream|TimeStamp|Unit)/,
    /^(dispatch|DISPATCH|QOS)_/,
    /^(BOOL|NO|YES|nil|noErr|OSStatus|UInt32|facebook|TwolobeHingeView)$/,
  ];

  /** Compiles `source` without its imports and returns the errors that those do not explain. */
  function findErrors(source) {
    const flags = [...CLANG_FLAGS, ...OBJECTIVE_CPP_FLAGS, ...DIAGNOSTIC_FLAGS];
    const { error, stderr } = spawnSync('clang++-19', [...flags, '-'], {
      cwd: PROJECT_ROOT,
      encoding: 'utf8',
      input: source.replace(SDK_IMPORT, ''),
    });
    if (error) throw error;
    return stderr.split('\n').filter(line => {
      if (!line.includes('error:') || UNDECLARED_PARAMETER_MEMBER.test(line)) return false;
      const undeclaredName = UNDECLARED_NAME.exec(line)?.[1] ?? '';
      return !IMPORTED_NAMES.some(name => name.test(undeclaredName));
    });
  }

  test.each(listProjectFiles('ios/*.mm'))('%s has no error but undeclared SDK names', filePath => {
    expect(findErrors(readProjectFile(filePath))).toEqual([]);
  });

  test.each([
    ['a missing semicolon', 'DeviceList devices;', 'DeviceList devices'],
    ['a misspelled engine name', 'DeviceKind::kUnknown', 'DeviceKind::kOther'],
  ])('%s is detected', (_description, original, replacement) => {
    const source = readProjectFile('ios/Ports/AudioSession.mm').replace(original, replacement);
    expect(findErrors(source)).toHaveLength(1);
  });

  test.each(listProjectFiles('ios/*.cpp'))('%s compiles', filePath => {
    const args = [...CLANG_FLAGS, '-Wall', '-Wextra', '-Werror', filePath];
    expect(() => runCommand('clang++-19', args)).not.toThrow();
  });
});

test('the Kotlin sources pass ktlint', () => {
  expect(() => runCommand('ktlint', listProjectFiles('android/*.kt'))).not.toThrow();
});

test.each(listProjectFiles('android/*.gradle'))('%s is valid Groovy', filePath => {
  const args = ['-d', createOutputDirectory('groovy'), filePath];
  const env = { ...process.env, JAVA_HOME: findJavaHome() };
  expect(() => runCommand('groovyc', args, { env })).not.toThrow();
});

test.each(['Gemfile', 'ios/Podfile', 'TwolobeEngine.podspec'])('%s is valid Ruby', filePath => {
  expect(runCommand('ruby', ['-c', filePath])).toBe('Syntax OK\n');
});

test.each(listProjectFiles('android/*.xml', 'ios/*.xcscheme'))(
  '%s is well-formed XML',
  filePath => {
    expect(() => runCommand('xmllint', ['--noout', '--nonet', filePath])).not.toThrow();
  },
);
