import { PASSWORD } from '../fixtures/Account';
import { Screen } from './Screen';

/** The signed-out screens. Each method starts from Welcome. */
export class AuthPage extends Screen {
  async submitAge(age: number): Promise<void> {
    await this.tap('Get started');
    await this.fillFields({ 'Birth year': String(new Date().getFullYear() - age) });
    await this.tap('Continue');
  }

  async signUp(name: string, email: string): Promise<void> {
    await this.submitAge(30);
    await this.fillFields({ 'Your name': name, Email: email, Password: PASSWORD });
    await this.tap('Create account');
  }

  async signIn(email: string, password = PASSWORD): Promise<void> {
    await this.tap('I already have an account');
    await this.fillFields({ Email: email, Password: password });
    await this.tap('Sign in');
  }

  async requestResetCode(email: string): Promise<void> {
    await this.tap('I already have an account');
    await this.tap('Forgot password?');
    await this.fillFields({ Email: email });
    await this.tap('Send code');
    await this.expectText('a code is on its way');
  }
}
