import { Motion } from '@legendapp/motion';
import { cssInterop } from 'nativewind';

// Without this registration NativeWind drops the component's classes.
cssInterop(Motion.View, { className: 'style' });

export const MotionView = Motion.View;
