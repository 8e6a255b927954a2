import BatteryFull from 'lucide-react-native/icons/battery-full';
import Wifi from 'lucide-react-native/icons/wifi';
import './SystemBars.css';

/** The status bar and the home indicator. */
export function SystemBars({ time }: { time: string }) {
  return (
    <div className="system-layer system-bars wide-only" aria-hidden>
      <div className="status-bar" data-time={time}>
        <Wifi size={17} strokeWidth={2.5} />
        <BatteryFull size={24} />
      </div>
      <div className="home-indicator" />
    </div>
  );
}
