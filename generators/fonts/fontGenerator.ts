import { readFile } from 'node:fs/promises';
import { FONT_CATEGORIES, type FontCategory } from '../../src/domain/layers/layerAssets';
import type { AssetDefinition, AssetGenerator } from '../AssetGenerator';

// prettier-ignore
const FONT_NAMES: Record<FontCategory, string[]> = {
  serif: [
    'DM Serif Display', 'Playfair Display', 'Instrument Serif', 'Bodoni Moda', 'Fraunces', 'Young Serif', 'Italiana',
    'Cormorant Garamond', 'EB Garamond', 'Cinzel', 'Cardo', 'Crimson Text', 'Libre Baskerville', 'Libre Caslon Text',
    'Lora', 'Newsreader',
  ],
  sans: [
    'Inter', 'Montserrat', 'Poppins', 'Bricolage Grotesque', 'DM Sans', 'Figtree', 'Instrument Sans', 'Josefin Sans',
    'Jost', 'League Spartan', 'Manrope', 'Outfit', 'Quicksand', 'Raleway', 'Space Grotesk', 'Syne', 'Tenor Sans',
    'Comfortaa', 'Fredoka',
  ],
  display: [
    'Anton', 'Bebas Neue', 'Abril Fatface', 'Archivo Black', 'League Gothic', 'Oswald', 'Unbounded', 'Audiowide',
    'Bangers', 'Bubblegum Sans', 'Bungee', 'Cinzel Decorative', 'Lilita One', 'Monoton', 'Orbitron', 'Righteous',
  ],
  script: [
    'Great Vibes', 'Alex Brush', 'Allura', 'Dancing Script', 'Lobster', 'Marck Script', 'Oleo Script', 'Pacifico',
    'Sacramento',
  ],
  handwritten: [
    'Caveat', 'Reenie Beanie', 'La Belle Aurore', 'Amatic SC', 'Gloria Hallelujah', 'Gochi Hand', 'Indie Flower',
    'Patrick Hand', 'Shadows Into Light',
  ],
  mono: ['Courier Prime', 'DM Mono', 'IBM Plex Mono', 'Space Mono', 'Share Tech Mono', 'VT323', 'Press Start 2P'],
};

function defineFont(category: FontCategory, name: string): AssetDefinition {
  const id = name.toLowerCase().replaceAll(' ', '-');
  const packagePath = `node_modules/@expo-google-fonts/${id}/400Regular/${name.replaceAll(' ', '')}_400Regular.ttf`;
  return {
    asset: { id, kind: 'font', category, name, path: `fonts/${id}.ttf`, premium: false, isBundled: true },
    renderFile: () => readFile(packagePath),
  };
}

export const fontGenerator: AssetGenerator = {
  sourceDirectories: ['generators/fonts'],
  listAssets: () =>
    FONT_CATEGORIES.flatMap((category) => FONT_NAMES[category].map((name) => defineFont(category, name))),
};
