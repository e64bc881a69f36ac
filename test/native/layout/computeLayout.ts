import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { Errata, loadYoga, MeasureMode } from 'yoga-layout/load';

import { measureText, wrapText } from '../../../src/graphics/textLayout';
import { applyStyle } from './applyStyle';
import { buildViewTree } from './viewTree';

let Yoga;

/** As on both platforms, text that wraps takes the whole available width. */
function createMeasureFunction({ text, style, isSingleLine }) {
  const { fontSize = 14, lineHeight = fontSize * 1.2 } = style;
  const paragraphs = text.split('\n');
  const naturalWidth = Math.ceil(Math.max(...paragraphs.map(measureText)) * fontSize);
  return (availableWidth, widthMode) => {
    if (widthMode === MeasureMode.Undefined || naturalWidth <= availableWidth) {
      return { width: naturalWidth, height: paragraphs.length * lineHeight };
    }
    const lineCount = isSingleLine ? 1 : wrapText(text, availableWidth / fontSize).length;
    return { width: availableWidth, height: lineCount * lineHeight };
  };
}

function createYogaNode(view, config) {
  const node = Yoga.Node.create(config);
  applyStyle(node, view.style);
  if (view.text !== null) node.setMeasureFunc(createMeasureFunction(view));
  view.children.forEach((child, index) => node.insertChild(createYogaNode(child, config), index));
  return node;
}

function listBoxes(view, node, parentBox) {
  const { left, top, width, height } = node.getComputedLayout();
  const box = { view, x: parentBox.x + left, y: parentBox.y + top, width, height };
  const descendants = view.children.flatMap((child, index) =>
    listBoxes(child, node.getChild(index), box),
  );
  return [box, ...descendants];
}

function layOutTree(rootView, errata) {
  const { width, height, scale } = Dimensions.get('window');
  const config = Yoga.Config.create();
  config.setErrata(errata);
  config.setPointScaleFactor(scale);
  const rootNode = createYogaNode(rootView, config);
  rootNode.calculateLayout(width, height);
  const boxes = listBoxes(rootView, rootNode, { x: 0, y: 0 });
  rootNode.freeRecursive();
  config.free();
  return boxes;
}

/**
 * Returns each visible view's box in window coordinates, in tree order. `boxes` has all of Yoga's
 * errata on, as React Native does. `standardBoxes` has them off, which is a browser's flexbox.
 */
export async function computeLayout() {
  Yoga ??= await loadYoga();
  const rootView = buildViewTree(screen.container);
  return {
    boxes: layOutTree(rootView, Errata.All),
    standardBoxes: layOutTree(rootView, Errata.None),
  };
}
