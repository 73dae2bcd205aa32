import { runMusicImport } from './music/runMusicImport';

// npm runs a workspace's script in its own directory, and relative paths start where the operator typed the command.
process.chdir(process.env.INIT_CWD ?? '.');
void runMusicImport(process.env, process.argv.at(2));
