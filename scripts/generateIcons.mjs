// Writes the icons, launch images and colours of both native projects from src/theme/.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createAndroidFiles } from './icons/createAndroidFiles.mjs';
import { createIosFiles } from './icons/createIosFiles.mjs';

function writeFiles(directory, contentsByPath) {
  for (const [relativePath, content] of Object.entries(contentsByPath)) {
    const filePath = path.join(directory, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, content);
  }
}

writeFiles('android/app/src/main', await createAndroidFiles());
writeFiles('ios/Whorl/Images.xcassets', await createIosFiles());
