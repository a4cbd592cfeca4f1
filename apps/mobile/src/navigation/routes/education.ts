import { ArticleScreen } from '@/screens/education/ArticleScreen';
import { HotlineScreen } from '@/screens/hotline/HotlineScreen';
import { PartnersScreen } from '@/screens/partners/PartnersScreen';

export const educationRoutes = {
    Article: { screen: ArticleScreen, linking: 'articles/:id' },
    Hotline: { screen: HotlineScreen, linking: 'hotline' },
    Partners: { screen: PartnersScreen, linking: 'partners' },
};
