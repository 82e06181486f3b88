export { getSectionIllustration, Illustration, type IllustrationName } from './illustration';
export { LogoMark } from './logo-mark';
