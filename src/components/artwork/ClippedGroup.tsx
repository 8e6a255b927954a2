import { type ReactNode, useId } from 'react';
import { ClipPath, Defs, G, Path } from 'react-native-svg';

interface Props {
  clipPathData: string;
  children: ReactNode;
}

export function ClippedGroup({ clipPathData, children }: Props) {
  // A browser resolves ids across the document, and a duplicate on a hidden screen breaks clipping.
  const clipId = useId();

  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={clipPathData} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>{children}</G>
    </>
  );
}
