import { Component } from 'react';

import { t } from '../i18n';
import { Background } from './Background';
import { ErrorState } from './States';

export class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    if (!this.state.error) return this.props.children;
    return (
      <Background isCentered>
        <ErrorState
          error={this.state.error}
          title={t('common.errorState.crashTitle')}
          message={t('common.errorState.crashMessage')}
          onRetry={() => this.setState({ error: null })}
        />
      </Background>
    );
  }
}
