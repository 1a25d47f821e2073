// Everything that Skia draws. Load it through loadDrawings.js. A browser's Skia has no fonts, so the courts'
// numbers are views laid on top.
import { Canvas, PaintStyle, Picture, Skia, createPicture } from '@shopify/react-native-skia';
import { HALL, footprint, planBounds } from '@scorer/core/session/courtPlan';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

function paintOf(color, strokeWidth) {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  if (strokeWidth) paint.setStyle(PaintStyle.Stroke);
  if (strokeWidth) paint.setStrokeWidth(strokeWidth);
  return paint;
}

function drawGrid(canvas, cell, colors) {
  const line = paintOf(colors.border, 1);
  for (let x = 1; x < HALL.width; x += 1) canvas.drawLine(x * cell, 0, x * cell, HALL.height * cell, line);
  for (let y = 1; y < HALL.height; y += 1) canvas.drawLine(0, y * cell, HALL.width * cell, y * cell, line);
}

function drawCourts(canvas, courts, cell, colors) {
  const [floor, marking] = [paintOf(colors.primary), paintOf('rgba(255, 255, 255, 0.45)', Math.max(1, cell / 30))];
  for (const court of courts) {
    const { x, y, width, height } = footprint(court);
    const inset = (by) =>
      Skia.XYWHRect((x + by) * cell, (y + by) * cell, (width - 2 * by) * cell, (height - 2 * by) * cell);
    canvas.drawRRect(Skia.RRectXY(inset(0.08), cell / 6, cell / 6), floor);
    canvas.drawRect(inset(0.25), marking);
    const [middleX, middleY] = [x + width / 2, y + height / 2];
    const net =
      court.rotation === 0
        ? [middleX, y + 0.25, middleX, y + height - 0.25]
        : [x + 0.25, middleY, x + width - 0.25, middleY];
    canvas.drawLine(...net.map((cells) => cells * cell), marking);
  }
}

export function HallCanvas({ courts, cell, colors }) {
  const picture = useMemo(
    () =>
      createPicture((canvas) => {
        drawGrid(canvas, cell, colors);
        drawCourts(canvas, courts, cell, colors);
      }),
    [courts, cell, colors],
  );
  return (
    <Canvas style={StyleSheet.absoluteFill}>
      <Picture picture={picture} />
    </Canvas>
  );
}

/** The courts as a PNG data URI, cropped to the plan. A view's capture leaves a live canvas blank, and keeps an image. */
export function planImage(courts, cell, colors) {
  const { x, y, width, height } = planBounds(courts);
  const surface = Skia.Surface.Make(width * cell, height * cell);
  surface.getCanvas().translate(-x * cell, -y * cell);
  drawCourts(surface.getCanvas(), courts, cell, colors);
  surface.flush();
  const uri = `data:image/png;base64,${surface.makeImageSnapshot().encodeToBase64()}`;
  surface.dispose();
  return uri;
}
