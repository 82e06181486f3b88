export type { SceneName } from './activities';
export { AnimatedScene } from './animated-scene';
export { Diagram, DiagramPicture } from './diagram';
export { getSectionIllustration, type IllustrationName } from './drawings';
export { Illustration } from './illustration';
export { LogoMark } from './logo-mark';
