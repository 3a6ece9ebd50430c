export { Illustration, type IllustrationName } from './illustration';
export { MedicineTile } from './medicine-tile';
export { WelcomeHero } from './welcome-hero';
