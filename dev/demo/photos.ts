import { insertPhoto } from '@/db/photos';
import type { Transaction } from '@/db/write';
import { createPhoto, type Images } from '@/services/images';

interface Landscape {
  skyColors: [top: string, horizon: string];
  sun: { color: string; x: number; y: number };
  duneColors: [far: string, near: string];
}

const WIDTH = 1_600;
const HEIGHT = 1_200;

const LANDSCAPES: Landscape[] = [
  {
    skyColors: ['#F6B888', '#FBE3BC'],
    sun: { color: '#FFF5DE', x: 520, y: 560 },
    duneColors: ['#D69A70', '#BA734B'],
  },
  {
    skyColors: ['#8FC2DA', '#DDEFF0'],
    sun: { color: '#FFFFFF', x: 840, y: 540 },
    duneColors: ['#72B0BC', '#3F8190'],
  },
  {
    skyColors: ['#3C4070', '#BC8C94'],
    sun: { color: '#F3D99B', x: 1_040, y: 560 },
    duneColors: ['#56466B', '#292B4C'],
  },
  {
    skyColors: ['#2F6A60', '#D5D2A0'],
    sun: { color: '#FFFBF0', x: 700, y: 480 },
    duneColors: ['#7FA580', '#3F7562'],
  },
];

/** The photos of each demo entry, in rotation, as indexes of `LANDSCAPES`. */
export const DEMO_ALBUMS = [[0, 1, 2], [], [2], [], [3, 1], [], [1, 3, 0, 2]];

const DUNE_PATHS = [
  'M0 840C260 690 520 720 800 830S1340 900 1600 790V1200H0Z',
  'M0 1000C300 1060 560 1010 820 950S1340 890 1600 990V1200H0Z',
];

/** Needs a browser's canvas. */
async function drawLandscape({ skyColors, sun, duneColors }: Landscape): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext('2d')!;
  const sky = context.createLinearGradient(0, 0, 0, HEIGHT * 0.75);
  skyColors.forEach((color, index) => sky.addColorStop(index, color));
  context.fillStyle = sky;
  context.fillRect(0, 0, WIDTH, HEIGHT);

  context.fillStyle = sun.color;
  context.arc(sun.x, sun.y, 130, 0, 2 * Math.PI);
  context.fill();
  DUNE_PATHS.forEach((path, index) => {
    context.fillStyle = duneColors[index]!;
    context.fill(new Path2D(path));
  });
  return (await canvas.convertToBlob({ type: 'image/jpeg' })).bytes();
}

/** Stores each landscape once, and resolves to their ids. Entries share them. */
export async function insertDemoPhotos(
  transaction: Transaction,
  images: Images,
): Promise<string[]> {
  const ids: string[] = [];
  for (const landscape of LANDSCAPES) {
    const id = transaction.createId();
    await insertPhoto(
      transaction,
      id,
      (await createPhoto(images, await drawLandscape(landscape)))!,
    );
    ids.push(id);
  }
  return ids;
}
