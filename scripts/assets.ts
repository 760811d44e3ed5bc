import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** Writes a generated file under assets/ and reports its size. */
export function writeAsset(name: string, content: string | Uint8Array): void {
  writeFileSync(join(__dirname, '../assets', name), content);
  console.log(`assets/${name}: ${Buffer.byteLength(content).toLocaleString('en')} bytes`);
}
