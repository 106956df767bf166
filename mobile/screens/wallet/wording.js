/** The wallet's figures in words. `text` is what useText returns. */
import { formatYen } from '@couple-wallet/core/money';

/** '¥12,000 left · ¥600 a day' or '¥1,200 over', for one of `limitsOf`. */
export const limitText = ({ left, perDay }, { t }) =>
  left < 0
    ? t('wallet.limits.over', { amount: formatYen(-left) })
    : t('wallet.limits.left', { amount: formatYen(left), perDay: formatYen(perDay) });
