import fs from 'node:fs';
import {buildIndexes, buildRules} from './lib/firestoreConfig.js';

fs.writeFileSync('firestore.rules', buildRules());
fs.writeFileSync('firestore.indexes.json', buildIndexes());
