export interface RailProps {
  label: string;
  disabled?: boolean;
  onSwipe: () => unknown;
  onTap: () => void;
}
