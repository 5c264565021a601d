import type { Trade } from '@citylife/contract/trades';
import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { useState } from 'react';
import { Chip } from '../../../../../components/Chips';
import { OptionSheet } from '../../../../../components/OptionSheet';
import { tradeText as t, tradeOptions } from '../../../../../features/trades';

interface Props {
  trade: Trade | undefined;
  onChange(trade: Trade | undefined): void;
}

export function TradePicker({ trade, onChange }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const label = tradeOptions().find(({ value }) => value === trade)?.label ?? t('allTrades');
  return (
    <>
      <Chip
        icon={faChevronDown}
        label={label}
        aria-label={`${t('trade')}: ${label}`}
        selected={trade !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('trade')}
          options={[{ value: undefined, label: t('allTrades') }, ...tradeOptions()]}
          chosen={[trade]}
          onChoose={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
