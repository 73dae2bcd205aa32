import concurrently from 'concurrently';
import { runMain } from './runMain';

const MUSIC_SOURCE = '.cache/starter-music';
const metroPort = Number(process.env.RCT_METRO_PORT ?? 8081);

runMain(async () => {
  console.log(`Metro for phones: http://localhost:${metroPort}`);
  // Each process reports its own failure, and the others keep running.
  const { result } = concurrently([
    { name: 'server', command: 'tsx server/dev/main.ts' },
    { name: 'assets', command: 'tsx dev/commands/generateServerAssets.ts' },
    { name: 'models', command: 'tsx dev/commands/installModels.ts' },
    {
      name: 'music',
      command: `tsx dev/commands/generateMusic.ts ${MUSIC_SOURCE} && tsx server/dev/importMusic.ts ${MUSIC_SOURCE}`,
    },
    { name: 'preview', command: 'tsx dev/commands/startPreview.ts' },
    { name: 'metro', command: `react-native start --no-interactive --port ${metroPort}` },
  ]);
  return result.then(
    () => 0,
    () => 1,
  );
});
