import { execaSync } from 'execa';
import which from 'which';

export function assertEmulatorToolsInstalled(): void {
  const problems: string[] = [];
  if (!which.sync('firebase', { nothrow: true })) {
    problems.push(
      'The Firebase CLI is not on PATH. Install it with: npm install -g firebase-tools@14',
    );
  }
  // macOS has a `java` stub on PATH that fails when no JDK is installed.
  if (execaSync('java', ['-version'], { reject: false }).failed) {
    problems.push('Java is not on PATH. The Firestore emulator needs a JDK, version 17 or later.');
  }
  if (problems.length > 0) throw new Error(problems.join('\n'));
}
