import { runCommand } from '../../support/runCommand';

const CONVERT_TO_JSON = `
import json, plistlib, sys
with open(sys.argv[1], "rb") as file:
    print(json.dumps(plistlib.load(file)))
`;

/** Parses a property list. Throws if it is malformed. */
export function readPlist(filePath) {
  return JSON.parse(runCommand('python3', ['-c', CONVERT_TO_JSON, filePath]));
}
