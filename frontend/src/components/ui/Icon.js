import add from '@iconify-icons/mdi/plus';
import back from '@iconify-icons/mdi/arrow-left';
import more from '@iconify-icons/mdi/dots-horizontal';
import home from '@iconify-icons/mdi/home-outline';
import players from '@iconify-icons/mdi/account-group-outline';
import pools from '@iconify-icons/mdi/shape-outline';
import courts from '@iconify-icons/mdi/view-grid-outline';
import options from '@iconify-icons/mdi/tune-variant';
import edit from '@iconify-icons/mdi/pencil-outline';
import copy from '@iconify-icons/mdi/content-copy';
import remove from '@iconify-icons/mdi/trash-can-outline';
import rotate from '@iconify-icons/mdi/rotate-right';
import drag from '@iconify-icons/mdi/drag-vertical';
import file from '@iconify-icons/mdi/file-upload-outline';
import download from '@iconify-icons/mdi/download-outline';
import join from '@iconify-icons/mdi/qrcode';
import help from '@iconify-icons/mdi/school-outline';
import tablet from '@iconify-icons/mdi/tablet';
import offline from '@iconify-icons/mdi/wifi-off';
import info from '@iconify-icons/mdi/information-outline';
import success from '@iconify-icons/mdi/check-circle-outline';
import warning from '@iconify-icons/mdi/alert-outline';
import danger from '@iconify-icons/mdi/alert-octagon-outline';
import ranking from '@iconify-icons/mdi/podium';
import results from '@iconify-icons/mdi/scoreboard-outline';
import image from '@iconify-icons/mdi/image-outline';
import document from '@iconify-icons/mdi/file-pdf-box';
import paused from '@iconify-icons/mdi/pause-circle-outline';
import unfold from '@iconify-icons/mdi/chevron-down';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../styles/theme';

/** Material Design Icons by meaning. They are imported one by one: the font would double a guest's first load. */
const ICONS = {
  more,
  ...{ add, back, home, players, pools, courts, options, edit, copy, remove, rotate },
  unfold,
  ...{ drag, file, download, join, help, tablet, offline, info, success },
  ...{ warning, danger, ranking, results, image, document, paused },
};

export function Icon({ name, size = 22, color = 'text' }) {
  const { colors } = useTheme();
  const [, outline] = ICONS[name].body.match(/ d="([^"]+)"/);
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={outline} fill={colors[color] ?? color} />
      </Svg>
    </View>
  );
}
