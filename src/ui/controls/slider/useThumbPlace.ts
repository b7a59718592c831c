import { useLayoutEffect, useState } from 'react';
import { PixelRatio, type LayoutChangeEvent } from 'react-native';
import type { Changing } from '../../../support/changing';
import { NATIVE_DRIVER, PlainAnimated } from '../../basics/PlainView';
import { fractionOf, type SliderScale } from './sliderScale';

/** The thumb is laid out where it began, which needs no measuring, and is moved on without a render. */
export interface ThumbPlace {
  /** A fraction of the travel, as is `fillLength`. */
  beganAt: number;
  shiftDp: PlainAnimated.Value;
  fillShiftDp: PlainAnimated.AnimatedMultiplication<number>;
  fillLength: PlainAnimated.Value;
  travelDp(): number;
  onTravelLayout(event: LayoutChangeEvent): void;
  moveTo(fraction: number, fillFrom: number): void;
}

function createThumbPlace(beganAt: number, fillFrom: number): ThumbPlace {
  const shiftDp = new PlainAnimated.Value(0, NATIVE_DRIVER);
  const fillLength = new PlainAnimated.Value(Math.abs(beganAt - fillFrom), NATIVE_DRIVER);
  let at = beganAt;
  let travelDp = 0;
  const shift = (): void =>
    shiftDp.setValue(PixelRatio.roundToNearestPixel((at - beganAt) * travelDp));

  return {
    ...{ beganAt, shiftDp, fillLength },
    fillShiftDp: PlainAnimated.multiply(shiftDp, 0.5),
    travelDp: () => travelDp,
    onTravelLayout({ nativeEvent: { layout } }) {
      // A hidden tab measures nothing.
      travelDp = layout.width || travelDp;
      if (at !== beganAt) shift();
    },
    moveTo(fraction, from) {
      if (fraction === at && from === fillFrom) return;
      at = fraction;
      fillFrom = from;
      fillLength.setValue(Math.abs(at - fillFrom));
      shift();
    },
  };
}

export function useThumbPlace(
  value: Changing<number>,
  { min, max }: SliderScale,
  fillFrom: number,
): ThumbPlace {
  const [place] = useState(() =>
    createThumbPlace(fractionOf(value.read(), { min, max }), fillFrom),
  );
  useLayoutEffect(() => {
    const move = (): void => place.moveTo(fractionOf(value.read(), { min, max }), fillFrom);
    move();
    return value.follow(move);
  }, [place, value, min, max, fillFrom]);
  return place;
}
