import crown from '../assets/heads/crown.jpg';
import hairline from '../assets/heads/hairline.jpg';
import temples from '../assets/heads/temples.jpg';

/** A rendered head in each zone's pose, as `Image` sources. */
export const EXAMPLE_PHOTOS = { hairline, crown, temples };
