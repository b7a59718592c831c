import type { Api } from '../api/createApi';
import type { Command, Topic } from '../api/define';
import type { Result } from '../support/result';

type Answer<Outcome> = Outcome extends Result<unknown> ? Outcome : Result;

/** The api's commands as a client calls them, such as `api.control.sendAll()`. None rejects. */
export type Commands = {
  [Area in keyof Api]: {
    [Name in keyof Api[Area]]: Api[Area][Name] extends Command<infer Args, infer Outcome>
      ? (...args: Args) => Promise<Answer<Awaited<Outcome>>>
      : never;
  };
};

type Entry = {
  [Area in keyof Api]: {
    [Name in keyof Api[Area] & string]: Api[Area][Name] extends Topic<infer Value, infer Argument>
      ? { name: `${Area}.${Name}`; value: Value; argument: Argument }
      : never;
  }[keyof Api[Area] & string];
}[keyof Api];

type Topics = { [One in Entry as One['name']]: One };

export type TopicName = keyof Topics;
export type ValueOf<Name extends TopicName> = Topics[Name]['value'];
export type ArgumentOf<Name extends TopicName> = Topics[Name]['argument'];

/** The topics that take no argument. */
export type PlainTopicName = {
  [Name in TopicName]: [ArgumentOf<Name>] extends [never] ? Name : never;
}[TopicName];
