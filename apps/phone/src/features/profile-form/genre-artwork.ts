import type { Genre } from '@music-discovery/contract';
import afrobeats from '../../../assets/genres/afrobeats.webp';
import ambient from '../../../assets/genres/ambient.webp';
import classical from '../../../assets/genres/classical.webp';
import country from '../../../assets/genres/country.webp';
import electronic from '../../../assets/genres/electronic.webp';
import folk from '../../../assets/genres/folk.webp';
import hipHop from '../../../assets/genres/hip-hop.webp';
import indie from '../../../assets/genres/indie.webp';
import jazz from '../../../assets/genres/jazz.webp';
import latin from '../../../assets/genres/latin.webp';
import metal from '../../../assets/genres/metal.webp';
import other from '../../../assets/genres/other.webp';
import pop from '../../../assets/genres/pop.webp';
import reggae from '../../../assets/genres/reggae.webp';
import rnb from '../../../assets/genres/rnb.webp';
import rock from '../../../assets/genres/rock.webp';

export const genreArtwork: Record<Genre, number> = {
  afrobeats,
  ambient,
  classical,
  country,
  electronic,
  folk,
  'hip-hop': hipHop,
  indie,
  jazz,
  latin,
  metal,
  other,
  pop,
  reggae,
  rnb,
  rock,
};
