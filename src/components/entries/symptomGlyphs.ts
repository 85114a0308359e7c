import type { SymptomId } from '@tidewren/core';
import Activity from 'lucide-react-native/icons/activity';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import Bed from 'lucide-react-native/icons/bed';
import BicepsFlexed from 'lucide-react-native/icons/biceps-flexed';
import Bone from 'lucide-react-native/icons/bone';
import Brain from 'lucide-react-native/icons/brain';
import Candy from 'lucide-react-native/icons/candy';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Cookie from 'lucide-react-native/icons/cookie';
import Croissant from 'lucide-react-native/icons/croissant';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Droplet from 'lucide-react-native/icons/droplet';
import DropletOff from 'lucide-react-native/icons/droplet-off';
import Droplets from 'lucide-react-native/icons/droplets';
import Drumstick from 'lucide-react-native/icons/drumstick';
import Egg from 'lucide-react-native/icons/egg';
import Expand from 'lucide-react-native/icons/expand';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FaceAngry from 'lucide-react-native/icons/face-angry';
import FaceSlightlyFrowning from 'lucide-react-native/icons/face-slightly-frowning';
import FaceSlightlySmiling from 'lucide-react-native/icons/face-slightly-smiling';
import Feather from 'lucide-react-native/icons/feather';
import Flame from 'lucide-react-native/icons/flame';
import Flower from 'lucide-react-native/icons/flower';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Grip from 'lucide-react-native/icons/grip';
import Hand from 'lucide-react-native/icons/hand';
import Heart from 'lucide-react-native/icons/heart';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Leaf from 'lucide-react-native/icons/leaf';
import Milk from 'lucide-react-native/icons/milk';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Orbit from 'lucide-react-native/icons/orbit';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Pill from 'lucide-react-native/icons/pill';
import Popcorn from 'lucide-react-native/icons/popcorn';
import Scissors from 'lucide-react-native/icons/scissors';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sofa from 'lucide-react-native/icons/sofa';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Star from 'lucide-react-native/icons/star';
import SunDim from 'lucide-react-native/icons/sun-dim';
import Target from 'lucide-react-native/icons/target';
import Thermometer from 'lucide-react-native/icons/thermometer';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import Toilet from 'lucide-react-native/icons/toilet';
import Tornado from 'lucide-react-native/icons/tornado';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Utensils from 'lucide-react-native/icons/utensils';
import UtensilsCrossed from 'lucide-react-native/icons/utensils-crossed';
import WavesHorizontal from 'lucide-react-native/icons/waves-horizontal';
import Wind from 'lucide-react-native/icons/wind';
import Zap from 'lucide-react-native/icons/zap';
import type { Glyph } from '../ui';

export const SYMPTOM_GLYPHS: Record<SymptomId, Glyph> = {
  happy: FaceSlightlySmiling,
  calm: Leaf,
  confident: Star,
  sensitive: Feather,
  sad: FaceSlightlyFrowning,
  tearful: CloudRain,
  anxious: Activity,
  irritable: CloudLightning,
  angry: FaceAngry,
  mood_swings: ArrowUpDown,
  cramps: Zap,
  headache: Brain,
  migraine: EyeOff,
  back_pain: PersonStanding,
  tender_breasts: Heart,
  pelvic_pain: Target,
  ovulation_pain: CircleDot,
  joint_pain: Bone,
  muscle_aches: BicepsFlexed,
  severe_pain: TriangleAlert,
  pain_relief: Pill,
  bloating: Wind,
  nausea: WavesHorizontal,
  vomiting: Tornado,
  constipation: Hourglass,
  diarrhea: Toilet,
  gas: Cloud,
  heartburn: Flame,
  low_appetite: UtensilsCrossed,
  energetic: BatteryFull,
  focused: Crosshair,
  tired: BatteryLow,
  brain_fog: CloudFog,
  unmotivated: Sofa,
  clear_skin: Sparkles,
  acne: Grip,
  oily_skin: Droplets,
  dry_skin: SunDim,
  itchy_skin: Hand,
  hair_loss: Scissors,
  slept_well: MoonStar,
  insomnia: Eye,
  restless_sleep: Bed,
  overslept: AlarmClock,
  vivid_dreams: CloudMoon,
  night_sweats: Droplets,
  craving_sweet: Candy,
  craving_chocolate: Cookie,
  craving_salty: Popcorn,
  craving_carbs: Croissant,
  craving_fried: Drumstick,
  very_hungry: Utensils,
  discharge_dry: DropletOff,
  discharge_sticky: Droplet,
  discharge_creamy: Milk,
  discharge_watery: GlassWater,
  discharge_egg_white: Egg,
  discharge_unusual: CircleAlert,
  dizziness: Orbit,
  hot_flashes: ThermometerSun,
  chills: Snowflake,
  fever: Thermometer,
  swelling: Expand,
  clots: Droplet,
  frequent_urination: Toilet,
  vaginal_itching: Flower,
  high_libido: TrendingUp,
  low_libido: TrendingDown,
  sex_protected: ShieldCheck,
  sex_unprotected: ShieldOff,
  pregnancy_test_negative: CircleMinus,
  pregnancy_test_positive: CirclePlus,
};
