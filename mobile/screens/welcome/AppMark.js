import Svg, { Path, Rect } from 'react-native-svg';
import { usePalette } from '../../src/theme/index.js';

// The outline of assets/icon.svg: a kettlebell with its handle's opening and a tick cut out.
const KETTLEBELL_PATH = [
    'M412 172H612C706 172 764 244 742 334L714 446C754 491 778 549 778 612C778 696 740 771 679 820',
    'Q659 836 633 836H391Q365 836 345 820C284 771 246 696 246 612C246 549 270 491 310 446L282 334',
    'C260 244 318 172 412 172ZM418 248C372 248 347 277 357 319L370 371Q374 386 388 378',
    'C425 358 467 346 512 346C557 346 599 358 636 378Q650 386 654 371L667 319',
    'C677 277 652 248 606 248ZM358 622L372 618L370 601L386 600L390 582L403 580',
    'C430 600 454 622 474 646C516 588 566 538 624 496L616 515L656 488L636 521L682 492L648 540',
    'L676 526C606 592 548 662 502 736Q480 752 458 736C430 696 396 658 358 622Z',
].join('');

const AppMark = ({ size }) => {
    const palette = usePalette();
    return (
        <Svg width={size} height={size} viewBox="0 0 1024 1024" aria-hidden>
            <Rect width={1024} height={1024} rx={280} fill={palette.brand} />
            <Path d={KETTLEBELL_PATH} fill={palette.onFill} fillRule="evenodd" />
        </Svg>
    );
};

export default AppMark;
