// One import per icon: Metro would bundle all of Lucide from the package root.
import "./lucide-modules";
import BikeIcon from "@lucide/icons/icons/bike";
import BookOpenIcon from "@lucide/icons/icons/book-open";
import BookmarkIcon from "@lucide/icons/icons/bookmark";
import BriefcaseIcon from "@lucide/icons/icons/briefcase";
import CalendarIcon from "@lucide/icons/icons/calendar";
import CameraIcon from "@lucide/icons/icons/camera";
import CarIcon from "@lucide/icons/icons/car";
import CastleIcon from "@lucide/icons/icons/castle";
import ChartLineIcon from "@lucide/icons/icons/chart-line";
import CodeIcon from "@lucide/icons/icons/code";
import CoffeeIcon from "@lucide/icons/icons/coffee";
import CompassIcon from "@lucide/icons/icons/compass";
import CookingPotIcon from "@lucide/icons/icons/cooking-pot";
import DumbbellIcon from "@lucide/icons/icons/dumbbell";
import FileTextIcon from "@lucide/icons/icons/file-text";
import FilmIcon from "@lucide/icons/icons/film";
import FlagIcon from "@lucide/icons/icons/flag";
import FlaskConicalIcon from "@lucide/icons/icons/flask-conical";
import Gamepad2Icon from "@lucide/icons/icons/gamepad-2";
import GiftIcon from "@lucide/icons/icons/gift";
import GraduationCapIcon from "@lucide/icons/icons/graduation-cap";
import HeadphonesIcon from "@lucide/icons/icons/headphones";
import HeartIcon from "@lucide/icons/icons/heart";
import HouseIcon from "@lucide/icons/icons/house";
import LeafIcon from "@lucide/icons/icons/leaf";
import LightbulbIcon from "@lucide/icons/icons/lightbulb";
import ListChecksIcon from "@lucide/icons/icons/list-checks";
import MapIcon from "@lucide/icons/icons/map";
import MegaphoneIcon from "@lucide/icons/icons/megaphone";
import MessagesSquareIcon from "@lucide/icons/icons/messages-square";
import MoonIcon from "@lucide/icons/icons/moon";
import MountainIcon from "@lucide/icons/icons/mountain";
import NotebookPenIcon from "@lucide/icons/icons/notebook-pen";
import PaletteIcon from "@lucide/icons/icons/palette";
import PawPrintIcon from "@lucide/icons/icons/paw-print";
import PlaneIcon from "@lucide/icons/icons/plane";
import RocketIcon from "@lucide/icons/icons/rocket";
import ShoppingCartIcon from "@lucide/icons/icons/shopping-cart";
import SproutIcon from "@lucide/icons/icons/sprout";
import StarIcon from "@lucide/icons/icons/star";
import SunIcon from "@lucide/icons/icons/sun";
import TargetIcon from "@lucide/icons/icons/target";
import TentIcon from "@lucide/icons/icons/tent";
import TramFrontIcon from "@lucide/icons/icons/tram-front";
import UsersIcon from "@lucide/icons/icons/users";
import UtensilsIcon from "@lucide/icons/icons/utensils";
import WalletIcon from "@lucide/icons/icons/wallet";
import WrenchIcon from "@lucide/icons/icons/wrench";

export const LUCIDE_ICONS = {
  "file-text": FileTextIcon,
  "notebook-pen": NotebookPenIcon,
  "book-open": BookOpenIcon,
  bookmark: BookmarkIcon,
  "list-checks": ListChecksIcon,
  calendar: CalendarIcon,
  sun: SunIcon,
  moon: MoonIcon,
  star: StarIcon,
  heart: HeartIcon,
  lightbulb: LightbulbIcon,
  target: TargetIcon,
  flag: FlagIcon,
  rocket: RocketIcon,
  megaphone: MegaphoneIcon,
  "messages-square": MessagesSquareIcon,
  users: UsersIcon,
  briefcase: BriefcaseIcon,
  "chart-line": ChartLineIcon,
  wallet: WalletIcon,
  code: CodeIcon,
  "flask-conical": FlaskConicalIcon,
  "graduation-cap": GraduationCapIcon,
  palette: PaletteIcon,
  camera: CameraIcon,
  headphones: HeadphonesIcon,
  film: FilmIcon,
  "gamepad-2": Gamepad2Icon,
  compass: CompassIcon,
  map: MapIcon,
  plane: PlaneIcon,
  "tram-front": TramFrontIcon,
  car: CarIcon,
  bike: BikeIcon,
  mountain: MountainIcon,
  tent: TentIcon,
  castle: CastleIcon,
  house: HouseIcon,
  utensils: UtensilsIcon,
  "cooking-pot": CookingPotIcon,
  coffee: CoffeeIcon,
  "shopping-cart": ShoppingCartIcon,
  gift: GiftIcon,
  sprout: SproutIcon,
  leaf: LeafIcon,
  "paw-print": PawPrintIcon,
  dumbbell: DumbbellIcon,
  wrench: WrenchIcon,
};
