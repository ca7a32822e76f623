import { useState } from 'react';

import { Column, Row } from '@/src/components/atoms/Stack';

import type { LivePeer } from './LiveRoomSession';
import { PeerTile } from './PeerTile';

const THUMBNAIL_SIZE = { width: 84, height: 116 };

function splitIntoRows(peers: LivePeer[]): LivePeer[][] {
  const columnCount = peers.length <= 2 ? 1 : Math.ceil(peers.length / 2);
  return [peers.slice(0, columnCount), peers.slice(columnCount)].filter(
    (row) => row.length > 0,
  );
}

/** Shows every peer at one size, or one of them enlarged above the others. */
export function PeerGrid({ peers }: { peers: LivePeer[] }) {
  const [enlargedId, setEnlargedId] = useState<string>();
  const enlargedPeer = peers.find(({ id }) => id === enlargedId);

  if (enlargedPeer) {
    return (
      <Column grow gap="xs">
        <PeerTile
          key={enlargedPeer.id}
          peer={enlargedPeer}
          size="enlarged"
          onPress={() => setEnlargedId(undefined)}
        />
        <Row gap="xxs" justify="center">
          {peers
            .filter((peer) => peer !== enlargedPeer)
            .map((peer) => (
              <Column key={peer.id} style={[THUMBNAIL_SIZE, { flexShrink: 1 }]}>
                <PeerTile
                  peer={peer}
                  size="thumbnail"
                  onPress={() => setEnlargedId(peer.id)}
                />
              </Column>
            ))}
        </Row>
      </Column>
    );
  }
  return (
    <Column grow gap="xs">
      {splitIntoRows(peers).map((row, index) => (
        <Row key={index} grow gap="xs" align="stretch">
          {row.map((peer) => (
            <PeerTile
              key={peer.id}
              peer={peer}
              size="regular"
              onPress={
                peers.length > 1 ? () => setEnlargedId(peer.id) : undefined
              }
            />
          ))}
        </Row>
      ))}
    </Column>
  );
}
