/** Writes assets/data/ephemeris.bin. Usage: npm run data:ephemeris -- <folder of JPL's figures> */
import { writeAsset } from '../assets';
import { checkAgainstHorizons } from './check';
import { fitTable } from './fit';
import { readInputs } from './inputs';
import { integrateTrajectory } from './trajectory';

const folder = process.argv[2];
if (!folder) throw new Error('Name the folder of input files. docs/data.md says what it must hold.');

const inputs = readInputs(folder);
const trajectory = integrateTrajectory(inputs);
checkAgainstHorizons(trajectory, inputs.checkPositions);
writeAsset('data/ephemeris.bin', fitTable(trajectory));
