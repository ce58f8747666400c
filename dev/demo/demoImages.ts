import type { AttachmentFile } from '../../src/domain/attachments';
import { importAttachments } from '../../src/services/attachments/importAttachments';
import type { Services } from '../../src/services/Services';

type Context = OffscreenCanvasRenderingContext2D;

function createContext(width: number, height: number, background: string): Context {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true }) as Context;
  fillRoundedRectangle(context, background, [0, 0, width, height, 0]);
  return context;
}

function fillRoundedRectangle(
  context: Context,
  color: string,
  shape: [x: number, y: number, width: number, height: number, radius: number],
): void {
  context.fillStyle = color;
  context.beginPath();
  context.roundRect(...shape);
  context.fill();
}

function drawText(
  context: Context,
  text: string,
  x: number,
  y: number,
  style: Partial<Pick<Context, 'font' | 'textAlign' | 'fillStyle'>> = {},
): void {
  Object.assign(context, { font: '24px Inter_400Regular, sans-serif', textAlign: 'left', fillStyle: '#111827' }, style);
  context.fillText(text, x, y);
}

/** Draws a conversation. Even elements of `messages` are received, and odd ones are sent. */
export function drawConversation(dateLabel: string, messages: string[]): OffscreenCanvas {
  const context = createContext(540, 960, '#FFFFFF');
  fillRoundedRectangle(context, '#F3F4F6', [0, 0, 540, 110, 0]);
  drawText(context, 'Jordan', 270, 72, { font: '28px Inter_600SemiBold, sans-serif', textAlign: 'center' });
  drawText(context, dateLabel, 270, 155, {
    font: '18px Inter_400Regular, sans-serif',
    textAlign: 'center',
    fillStyle: '#6B7280',
  });
  let top = 185;
  messages.forEach((message, index) => {
    const isSent = index % 2 === 1;
    const lines = message.match(/\S.{0,27}(?=\s|$)/g) ?? [];
    const left = isSent ? 130 : 20;
    fillRoundedRectangle(context, isSent ? '#2563EB' : '#E5E7EB', [left, top, 390, lines.length * 32 + 28, 24]);
    lines.forEach((line, lineIndex) =>
      drawText(context, line, left + 18, top + 38 + lineIndex * 32, isSent ? { fillStyle: '#FFFFFF' } : {}),
    );
    top += lines.length * 32 + 44;
  });
  return context.canvas;
}

/** Draws a printed slip, such as a receipt, with one label and value per row. */
export function drawDocument(title: string, rows: [label: string, value: string][]): OffscreenCanvas {
  const context = createContext(600, 720, '#8D7B68');
  fillRoundedRectangle(context, '#FDFCF8', [50, 40, 500, 640, 6]);
  drawText(context, title, 300, 120, { font: 'bold 28px monospace', textAlign: 'center' });
  fillRoundedRectangle(context, '#9CA3AF', [80, 150, 440, 2, 0]);
  rows.forEach(([label, value], index) => {
    drawText(context, label, 80, 215 + index * 56, { font: '22px monospace' });
    drawText(context, value, 520, 215 + index * 56, { font: '22px monospace', textAlign: 'right' });
  });
  return context.canvas;
}

/** Draws the library car park where the demo family's exchanges happen. */
export function drawMeetingPoint(): OffscreenCanvas {
  const context = createContext(800, 600, '#F7C59F');
  fillRoundedRectangle(context, '#FDE68A', [640, 60, 90, 90, 45]);
  fillRoundedRectangle(context, '#A0522D', [120, 170, 480, 220, 4]);
  for (let index = 0; index < 5; index += 1)
    fillRoundedRectangle(context, '#BFDBFE', [150 + index * 88, 260, 64, 90, 4]);
  drawText(context, 'OAK STREET LIBRARY', 360, 225, {
    font: 'bold 30px serif',
    textAlign: 'center',
    fillStyle: '#FFFFFF',
  });
  fillRoundedRectangle(context, '#5B3A1E', [690, 300, 20, 90, 0]);
  fillRoundedRectangle(context, '#3F7D4E', [635, 200, 130, 130, 65]);
  fillRoundedRectangle(context, '#4B5563', [0, 390, 800, 210, 0]);
  for (let index = 0; index < 6; index += 1)
    fillRoundedRectangle(context, '#F9FAFB', [50 + index * 140, 430, 8, 140, 0]);
  return context.canvas;
}

/** Imports `canvas` as the app imports a picked file. The extension of `fileName` selects PNG or JPEG. */
export async function importCanvas(
  services: Services,
  fileName: string,
  canvas: OffscreenCanvas,
): Promise<AttachmentFile[]> {
  const blob = await canvas.convertToBlob({ type: fileName.endsWith('.png') ? 'image/png' : 'image/jpeg' });
  const pickedFile = { uri: URL.createObjectURL(blob), fileName, mime: blob.type, byteCount: blob.size };
  const { files, errorMessages } = await importAttachments(services, [pickedFile], 0);
  if (errorMessages.length > 0) throw new Error(`importAttachments failed for ${fileName}: ${errorMessages[0]}`);
  return files;
}
