// A browser draws these itself, which keeps two libraries out of Home's script.
import type { ReactNode } from 'react';

export const Svg = 'svg';
export const Path = 'path';

const FILL = { width: '100%', height: '100%', objectFit: 'cover' } as const;

export function Photo({ uri }: { uri: string }): ReactNode {
    return <img src={uri} alt="" style={FILL} />;
}
