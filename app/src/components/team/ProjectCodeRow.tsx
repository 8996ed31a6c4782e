import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, tints } from '../../../theme';
import { ProjectedCodeModal } from '../../modals/ProjectedCodeModal';
import { createJoinLink } from '../../services/joinLinks';
import { getText } from '../../translations';
import { AppIcon } from '../base/AppIcon';
import { QrCode } from '../base/QrCode';
import { ListRow } from '../layout/ListRow';
import { RowCard } from '../layout/RowCard';

interface ProjectCodeRowProps {
  playerCode: string;
  onOpen: () => void;
}

/** A small QR code that opens the full-screen one. */
export function ProjectCodeRow({ playerCode, onOpen }: ProjectCodeRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const label = getText('codes.projection.open');

  function openModal(): void {
    onOpen();
    setIsOpen(true);
  }

  return (
    <>
      <RowCard style={styles.card}>
        <ListRow
          title={label}
          subtitle={getText('codes.projection.helper')}
          accessibilityLabel={label}
          leading={
            <QrCode
              value={createJoinLink(playerCode)}
              label={getText('codes.projection.qrLabel')}
              size={66}
            />
          }
          trailing={<AppIcon name="arrow-expand" color={tints.info.text} />}
          onPress={openModal}
        />
      </RowCard>
      {isOpen && <ProjectedCodeModal playerCode={playerCode} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.page },
});
