name: Step on and jump off
japaneseName: 踏み越し跳び
japaneseReading: ふみこしとび
taskGroup: vault-drills
position: 1
stage: elementary-1-2
explanation: >-
  Use the low box like a stepping stone in a stream. Jog towards it, spring from one foot and put
  your other foot in the middle of the top. Do not stop there. Press down with that leg and swing
  your arms up, so that the box sends you higher. Bring your feet together in the air and land on
  both. This game teaches you to turn a run into a jump without slowing down.
keyPoints:
  - text: Spring from one foot without slowing down.
    keyframe: spring
  - text: Put your other foot in the middle of the box.
    keyframe: foot on
  - text: Press down and swing your arms up.
    keyframe: jump
  - text: Finish on two feet with bendy knees.
    keyframe: soft landing
feelCues: ['One, one, two', Over the stepping stone, Up like a kite]
safetyNote: >-
  Use only one or two layers of the box, and ask your coach to check that it cannot slide.
requiresInstructor: true
quiz:
  - prompt: How many feet step on the box?
    options: [One, Two, 'None']
    correctIndex: 0
    reason: It is one running step, like crossing a stream.
  - prompt: Where does your foot go?
    options: [On the near edge, In the middle, On a corner]
    correctIndex: 1
    reason: A foot on an edge can slip off.
  - prompt: What do your feet do after you jump off?
    options: [Keep running, Kick out to the sides, Come together]
    correctIndex: 2
    reason: Two feet share the bump of landing.
