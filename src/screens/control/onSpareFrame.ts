export const onSpareFrame = (task: () => void): void => void requestAnimationFrame(task);
